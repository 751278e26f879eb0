import { account } from './account';
import { agent } from './agent';
import { ai } from './ai';
import { browser } from './browser';
import { browsing } from './browsing';
import { changes } from './changes';
import { emulations } from './emulations';
import { extensions } from './extensions';
import { folderTree } from './folderTree';
import { general } from './general';
import { importExport } from './importExport';
import { library } from './library';
import { page } from './page';
import { pageBrief } from './pageBrief';
import { privacy } from './privacy';
import { pro } from './pro';
import { profiles } from './profiles';
import { quickAccess } from './quickAccess';
import { recentlyDeleted } from './recentlyDeleted';
import { routing } from './routing';
import { settings } from './settings';
import { shortcuts } from './shortcuts';
import { sync } from './sync';
import { workflowRuns } from './workflowRuns';
import { workflows } from './workflows';

export const arabicTexts = {
  account,
  agent,
  ai,
  browser,
  browsing,
  changes,
  emulations,
  extensions,
  folderTree,
  general,
  importExport,
  library,
  page,
  pageBrief,
  privacy,
  pro,
  profiles,
  quickAccess,
  recentlyDeleted,
  routing,
  settings,
  shortcuts,
  sync,
  workflowRuns,
  workflows,
};
