export const recentlyDeleted = {
  title: 'Recently deleted',
  search: 'Search deleted items',
  retention: 'Items here never expire.',
  origin: 'From {{name, isolate}}',
  severalOrigins: 'From several profiles',
  profile: 'Profile',
  source: 'Browser',
  backTo: 'Back to {{name, isolate}}',
  restore: 'Restore',
  restoreNamed: 'Restore {{name, isolate}}',
  restoreAll: 'Restore all',
  restoreMatches: 'Restore these',
  checking: 'Checking for duplicates',
  erase: {
    label: 'Delete permanently',
    question: 'Delete permanently?',
    all: 'Delete all',
    allQuestion: 'Delete all permanently?',
    message_one: '“{{name, isolate}}” will be erased.',
    message_other: '{{count, number}} items will be erased.',
    content: 'That includes {{bookmarks}}.',
    undoLimit: 'You can undo this only until you close the app.',
    accountNotice:
      'This also applies to your synced phones. The sync server keeps a copy until you delete your account.',
  },
  earlierVersion: {
    notice: 'This is an earlier version of the profile.',
    revert: 'Revert',
    question: 'Revert to this version?',
    message:
      'These bookmarks come back, and those that replaced them move to Recently deleted. Anything you added or changed since stays.',
  },
  duplicates: {
    title: 'Already in your library',
    message_one: '{{count, number}} bookmark is already saved in its profile. Restoring it would create a duplicate.',
    message_other:
      '{{count, number}} bookmarks are already saved in their profile. Restoring them would create duplicates.',
    restoreMissing: 'Restore {{total, number}} missing',
    restoreAll: 'Restore all {{total, number}}',
    restoreAnyway: 'Restore anyway',
  },
  noMatches: { title: 'No deleted items found', message: 'Check the spelling, or try fewer words.' },
  empty: {
    title: 'Nothing to restore',
    message: 'Bookmarks, folders and profiles that you delete or replace are kept here, so you can bring them back.',
  },
};
