export const recentlyDeleted = {
  title: 'المحذوفة مؤخرًا',
  search: 'ابحث في العناصر المحذوفة',
  origin: 'من {{name, isolate}}',
  severalOrigins: 'من عدة ملفات شخصية',
  profile: 'ملف شخصي',
  source: 'متصفح',
  backTo: 'رجوع إلى {{name, isolate}}',
  restoreNamed: 'استعادة {{name, isolate}}',
  restoreAll: 'استعادة الكل',
  restoreMatches: 'استعادة هذه',
  noMatches: { title: 'لم يُعثر على عناصر محذوفة', message: 'تحقق من الإملاء، أو جرّب كلمات أقل.' },
  empty: {
    title: 'لا شيء لاستعادته',
    message: 'تبقى هنا الإشارات والمجلدات والملفات الشخصية التي تحذفها أو تستبدلها، لتتمكن من استعادتها.',
  },
};
