import { account } from './account';
import { changes } from './changes';
import { folderTree } from './folderTree';
import { general } from './general';
import { importExport } from './importExport';
import { library } from './library';
import { profiles } from './profiles';
import { recentlyDeleted } from './recentlyDeleted';
import { settings } from './settings';
import { sync } from './sync';

export const arabicTexts = {
  account,
  changes,
  folderTree,
  general,
  importExport,
  library,
  profiles,
  recentlyDeleted,
  settings,
  sync,
};
