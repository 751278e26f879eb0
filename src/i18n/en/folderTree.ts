export const folderTree = {
  title: 'Folders',
  search: 'Find a folder',
  expand: 'Expand {{name, isolate}}',
  collapse: 'Collapse {{name, isolate}}',
  inFolder: 'in {{name, isolate}}',
  selected: 'Selected: {{name, isolate}}',
  nothingSelected: 'Choose a folder',
  newFolder: 'New folder',
  newFolderIn: 'New folder in {{name, isolate}}',
  folderName: 'Folder name',
  noMatches: { title: 'No folders found', message: 'Check the spelling, or try fewer words.' },
  empty: { title: 'No folders yet', message: 'Add or import bookmarks, and their folders will show here.' },
};
