export const browsing = {
  title: 'التصفح',
  layout: 'التخطيط',
  layouts: {
    bottom: { name: 'سفلي', description: 'التبويبات وشريط العنوان أسفل الصفحة، في متناول إبهامك.' },
    top: { name: 'علوي', description: 'التبويبات وشريط العنوان أعلى الصفحة، كما في الحاسوب.' },
    compact: { name: 'مدمج', description: 'يظهر شريط العنوان وحده، فتبقى للصفحة أكبر مساحة.' },
  },
  searchEngine: 'محرك البحث',
  extensions: 'الإضافات',
  pauseMedia: 'إيقاف الوسائط مؤقتًا',
  pauseMediaHint: 'عند مغادرة التبويب أو التطبيق',
};
