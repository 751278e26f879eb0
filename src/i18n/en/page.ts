export const page = {
  failures: {
    offline: { title: 'You’re offline', message: 'Connect to Wi-Fi or mobile data to open {{host}}.' },
    hostNotFound: {
      title: 'Can’t find this site',
      message: 'Check that {{host}} is spelled correctly and that you’re online.',
    },
    certificate: {
      title: 'This connection isn’t private',
      message: 'Peekmark couldn’t confirm that this site is really {{host}}, so it didn’t open the page.',
    },
    timeout: {
      title: 'This site isn’t responding',
      message: '{{host}} took too long to answer. It may be busy, or your connection may be slow.',
    },
    network: {
      title: 'Can’t open this page',
      message: 'Peekmark couldn’t load the page from {{host}}. Check your connection and try again.',
    },
    stopped: {
      title: 'Nothing to show here',
      message: 'Loading {{host}} was stopped, or the link leads to a file or to another app.',
    },
    blocked: { title: 'Page blocked', message: '{{host}} tried to show something that isn’t a web page.' },
    redirectBlocked: {
      title: 'This page leads to another site',
      message: 'An agent or a workflow opened {{host}}, which wants to send you to {{redirectHost}}.',
    },
    crashed: {
      title: 'This page keeps crashing',
      message: '{{host}} stopped working twice. Closing other tabs may help.',
    },
  },
  opening: 'Opening {{host}}…',
  followRedirect: 'Continue to that site',
  goBack: 'Go back',
  linkBlocked: 'This page tried to open a link by itself',
  open: 'Open',
  unsupported: {
    download: 'Peekmark can’t save this file. Try another browser.',
    authentication: 'This site needs a sign-in. If no form appears, try another browser.',
    link: 'Peekmark can’t open this link. Try the page in another browser.',
  },
  openInExternalBrowser: 'Open in another browser',
  noExternalBrowser: 'No other browser could be opened',
  download: { started: 'Saving to Downloads', noPermission: 'To save files, allow Peekmark to use storage.' },
  noApp: 'No app on this phone can open that link',
  turnOffEmulation: 'Turn off emulation: {{name, isolate}}',
  typedText: {
    title: 'Discard what you typed?',
    message: 'The text that you typed in “{{title, isolate}}” will be lost.',
  },
  externalApp: {
    title: 'Open another app?',
    message: '{{host}} wants to open this link outside Peekmark.',
    kinds: { mailto: 'Write an e-mail', tel: 'Make a call', sms: 'Send a message', other: 'Link to an app' },
  },
};
