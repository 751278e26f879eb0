export const folderTree = {
  title: 'Folders',
  search: 'Find a folder',
  expand: 'Expand {{name, isolate}}',
  collapse: 'Collapse {{name, isolate}}',
  inFolder: 'in {{name, isolate}}',
  beingMoved: 'Being moved',
  selected: 'Selected: {{name, isolate}}',
  nothingSelected: 'Choose a folder',
  newFolder: 'New folder',
  newFolderIn: 'New folder in {{name, isolate}}',
  folderName: 'Folder name',
  noMatches: { title: 'No folders found', message: 'Check the spelling, or try fewer words.' },
};
