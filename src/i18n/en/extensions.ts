export const extensions = {
  title: 'Extensions',
  pickFile: 'Install from a file',
  empty: {
    title: 'No extensions yet',
    message:
      'Extensions restyle pages or add to them. Install one from a .zip, .xpi or .crx file. Those that work only inside pages are supported.',
  },
  footnote: 'Changes apply the next time a page loads.',
  version: 'Version {{version, isolate}}',
  allSites: 'All sites',
  siteCount_one: '{{count, number}} site',
  siteCount_other: '{{count, number}} sites',
  details: 'Details',
  detailsLabel: 'Details of {{name}}',
  access: {
    title: 'Can read and change',
    subdomains: 'And its subdomains',
    newSite: 'New',
    showMore: 'Show more ({{remainingCount, number}} left)',
  },
  review: {
    warning:
      'It can see what you read and type on the sites below, passwords too. Install it only if you trust its author.',
    replaces: 'This replaces the installed version, {{version, isolate}}.',
    install: 'Install',
    update: 'Update',
    installed: 'Installed “{{name, isolate}}”',
    updated: 'Updated “{{name, isolate}}”',
  },
  remove: {
    label: 'Remove {{name}}',
    question: 'Remove “{{name, isolate}}”?',
    message: 'To use it again, you will need its file.',
    syncedMessage: 'It is removed from your other phones too. To use it again, you will need its file.',
    confirm: 'Remove',
    done: 'Removed “{{name, isolate}}”',
  },
  failures: {
    incompatible: {
      title: 'Not compatible',
      message: 'Peekmark runs extensions that work only inside pages. This one also needs:',
      background: 'A background worker',
      apis: 'Browser features',
    },
    noContentScripts: {
      title: 'Not compatible',
      message: 'Peekmark runs extensions that work only inside pages. This one has no scripts or styles for web pages.',
    },
    notAnExtension: {
      title: 'File not recognized',
      message: 'Choose a .zip, .xpi or .crx file that holds an extension. If this is one, download it again.',
    },
    archiveTooLarge: {
      title: 'This file is too large',
      message: 'An extension’s file can be up to {{maxArchiveMegabytes, number}} MB.',
    },
    codeTooLarge: {
      title: 'This extension is too large',
      message: 'Its scripts and styles take more than {{maxCodeKilobytes, number}} KB, which is the limit.',
    },
    missingFile: { title: 'This extension is incomplete', message: 'It needs {{path}}, which is not in the file.' },
    invalidFile: { title: 'This extension is damaged', message: 'Its file {{path}} cannot be read.' },
    syntaxError: {
      title: 'This extension cannot run',
      message: 'Its script {{path}} has an error, or uses JavaScript that is too new.',
    },
    invalidManifest: {
      title: 'This extension is damaged',
      message: 'In its manifest, {{path}} is missing or not valid.',
    },
    tooManyExtensions: {
      title: 'Too many extensions',
      message: 'You can have up to {{maxExtensionCount, number}}. Remove one, then try again.',
    },
    unreadable: {
      title: 'The file could not be read',
      message: 'If it is in cloud storage, download it to this phone first.',
    },
  },
};
