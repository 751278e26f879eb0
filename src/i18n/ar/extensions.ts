export const extensions = {
  title: 'الإضافات',
  pickFile: 'تثبيت من ملف',
  empty: {
    title: 'لا إضافات بعد',
    message:
      'تغيّر الإضافات مظهر الصفحات أو تزيد عليها. ثبّت واحدة من ملف بصيغة ZIP أو XPI أو CRX. تُدعم الإضافات التي تعمل داخل الصفحات فقط.',
  },
  footnote: 'تسري التغييرات عند التحميل التالي للصفحة.',
  version: 'الإصدار {{version, isolate}}',
  allSites: 'كل المواقع',
  siteCount_zero: 'لا مواقع',
  siteCount_one: 'موقع واحد',
  siteCount_two: 'موقعان',
  siteCount_few: '{{count, number}} مواقع',
  siteCount_many: '{{count, number}} موقعًا',
  siteCount_other: '{{count, number}} موقع',
  details: 'تفاصيل',
  detailsLabel: 'تفاصيل {{name}}',
  access: {
    title: 'المواقع التي تقرؤها وتغيّرها',
    subdomains: 'ونطاقاته الفرعية',
    newSite: 'جديد',
    showMore: 'عرض المزيد (المتبقي {{remainingCount, number}})',
  },
  review: {
    warning: 'يمكنها رؤية ما تقرؤه وتكتبه في المواقع أدناه، حتى كلمات المرور. لا تثبّتها إلا إن كنت تثق بمطوّرها.',
    replaces: 'سيحل هذا محل الإصدار المثبّت {{version, isolate}}.',
    install: 'تثبيت',
    update: 'تحديث',
    installed: 'تم تثبيت «{{name, isolate}}»',
    updated: 'تم تحديث «{{name, isolate}}»',
  },
  remove: {
    label: 'إزالة {{name}}',
    question: 'هل تريد إزالة «{{name, isolate}}»؟',
    message: 'ستحتاج إلى ملفها لاستخدامها مجددًا.',
    syncedMessage: 'ستُزال من هواتفك الأخرى أيضًا. ستحتاج إلى ملفها لاستخدامها مجددًا.',
    confirm: 'إزالة',
    done: 'تمت إزالة «{{name, isolate}}»',
  },
  failures: {
    incompatible: {
      title: 'إضافة غير متوافقة',
      message: 'يشغّل Peekmark الإضافات التي تعمل داخل الصفحات فقط. هذه تحتاج أيضًا إلى:',
      background: 'العمل في الخلفية',
      apis: 'ميزات المتصفح',
    },
    noContentScripts: {
      title: 'إضافة غير متوافقة',
      message: 'يشغّل Peekmark الإضافات التي تعمل داخل الصفحات فقط. ليس في هذه نصوص برمجية أو أنماط لصفحات الويب.',
    },
    notAnExtension: {
      title: 'تعذّر التعرّف على الملف',
      message: 'اختر ملف إضافة بصيغة ZIP أو XPI أو CRX. إن كان هذا ملف إضافة، فنزّله من جديد.',
    },
    archiveTooLarge: {
      title: 'هذا الملف كبير جدًا',
      message: 'الحد الأقصى لملف الإضافة {{maxArchiveMegabytes, number}} ميغابايت.',
    },
    codeTooLarge: {
      title: 'هذه الإضافة كبيرة جدًا',
      message: 'تتجاوز نصوصها البرمجية وأنماطها الحد الأقصى، وهو {{maxCodeKilobytes, number}} كيلوبايت.',
    },
    missingFile: { title: 'هذه الإضافة ناقصة', message: 'تحتاج إلى {{path}}، وهو غير موجود في الملف.' },
    invalidFile: { title: 'هذه الإضافة تالفة', message: 'تتعذّر قراءة ملفها {{path}}.' },
    syntaxError: {
      title: 'لا يمكن تشغيل هذه الإضافة',
      message: 'في نصها البرمجي {{path}} خطأ، أو أنه يستخدم إصدارًا أحدث من JavaScript.',
    },
    invalidManifest: { title: 'هذه الإضافة تالفة', message: 'الحقل {{path}} في ملف تعريفها مفقود أو غير صالح.' },
    tooManyExtensions: {
      title: 'الإضافات كثيرة جدًا',
      message: 'الحد الأقصى {{maxExtensionCount, number}}. أزل واحدة، ثم أعد المحاولة.',
    },
    unreadable: {
      title: 'تعذّرت قراءة الملف',
      message: 'إن كان في تخزين سحابي، فنزّله إلى هذا الهاتف أولًا.',
    },
  },
};
