export const page = {
  failures: {
    offline: { title: 'لا يوجد اتصال بالإنترنت', message: 'اتصل بشبكة Wi-Fi أو ببيانات الجوّال لفتح {{host}}.' },
    hostNotFound: {
      title: 'تعذّر العثور على هذا الموقع',
      message: 'تأكد من صحة كتابة {{host}} ومن اتصالك بالإنترنت.',
    },
    certificate: {
      title: 'هذا الاتصال غير آمن',
      message: 'تعذّر التأكد من أن هذا الموقع هو {{host}} فعلًا، لذلك لم تُفتح الصفحة.',
    },
    timeout: {
      title: 'هذا الموقع لا يستجيب',
      message: 'تأخر {{host}} كثيرًا في الرد. قد يكون مشغولًا، أو قد يكون اتصالك بطيئًا.',
    },
    network: {
      title: 'تعذّر فتح هذه الصفحة',
      message: 'تعذّر تحميل الصفحة من {{host}}. تحقق من اتصالك ثم أعد المحاولة.',
    },
    stopped: {
      title: 'لا شيء لعرضه هنا',
      message: 'توقف تحميل {{host}}، أو أن الرابط يؤدي إلى ملف أو إلى تطبيق آخر.',
    },
    blocked: { title: 'حُظرت الصفحة', message: 'حاول {{host}} عرض محتوى ليس صفحة ويب.' },
    redirectBlocked: {
      title: 'هذه الصفحة تؤدي إلى موقع آخر',
      message: 'فتح وكيلٌ أو سير عمل الموقع {{host}}، وهو يريد نقلك إلى {{redirectHost}}.',
    },
    crashed: {
      title: 'هذه الصفحة تتعطل باستمرار',
      message: 'توقف {{host}} عن العمل مرتين. قد يفيد إغلاق التبويبات الأخرى.',
    },
  },
  opening: 'جارٍ فتح {{host}}…',
  followRedirect: 'المتابعة إلى ذلك الموقع',
  goBack: 'الصفحة السابقة',
  linkBlocked: 'حاولت هذه الصفحة فتح رابط من تلقاء نفسها',
  open: 'فتح',
  unsupported: {
    download: 'يتعذّر حفظ هذا الملف في Peekmark. جرّب متصفحًا آخر.',
    authentication: 'يتطلب هذا الموقع تسجيل الدخول. إن لم يظهر نموذج فجرّب متصفحًا آخر.',
    link: 'يتعذّر فتح هذا الرابط في Peekmark. جرّب الصفحة في متصفح آخر.',
  },
  openInExternalBrowser: 'فتح في متصفح آخر',
  noExternalBrowser: 'تعذّر فتح أي متصفح آخر',
  download: {
    started: 'جارٍ الحفظ في التنزيلات',
    noPermission: 'لحفظ الملفات، اسمح لتطبيق Peekmark باستخدام التخزين.',
  },
  noApp: 'لا يوجد على هذا الهاتف تطبيق يفتح هذا الرابط',
  turnOffEmulation: 'إيقاف المحاكاة: {{name, isolate}}',
  typedText: { title: 'هل تريد تجاهل ما كتبته؟', message: 'سيضيع النص الذي كتبته في «{{title, isolate}}».' },
  externalApp: {
    title: 'هل تريد فتح تطبيق آخر؟',
    message: 'يريد {{host}} فتح هذا الرابط خارج Peekmark.',
    kinds: { mailto: 'كتابة بريد إلكتروني', tel: 'إجراء مكالمة', sms: 'إرسال رسالة', other: 'رابط إلى تطبيق' },
  },
};
