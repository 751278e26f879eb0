export const folderTree = {
  title: 'المجلدات',
  search: 'ابحث عن مجلد',
  expand: 'توسيع {{name, isolate}}',
  collapse: 'طيّ {{name, isolate}}',
  inFolder: 'في {{name, isolate}}',
  beingMoved: 'قيد النقل',
  selected: 'المحدد: {{name, isolate}}',
  nothingSelected: 'اختر مجلدًا',
  newFolder: 'مجلد جديد',
  newFolderIn: 'مجلد جديد في {{name, isolate}}',
  folderName: 'اسم المجلد',
  noMatches: { title: 'لم يُعثر على مجلدات', message: 'تحقق من الإملاء، أو جرّب كلمات أقل.' },
};
