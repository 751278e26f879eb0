export const browsing = {
  title: 'Browsing',
  layout: 'Layout',
  layouts: {
    bottom: { name: 'Bottom', description: 'The tabs and the address bar sit below the page, near your thumb.' },
    top: { name: 'Top', description: 'The tabs and the address bar sit above the page, as on a computer.' },
    compact: { name: 'Compact', description: 'Only the address bar shows, which leaves the most room for the page.' },
  },
  searchEngine: 'Search engine',
  extensions: 'Extensions',
  pauseMedia: 'Pause media',
  pauseMediaHint: 'When you leave a tab or the app',
};
