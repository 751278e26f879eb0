/** What format version 1 leaves in storage. Every later release must open it, so an entry may be added but not edited. */
export const FORMAT_1_ENTRIES = {
  'document/formatVersion#0': '1:1',
  'document/library/manifest#0':
    '1:{"sync":{"phase":"active","accountId":"account","cursor":3,"unsentChangeCount":1,"partialUpload":{"changeId":"queued","acknowledgedPartCount":1}},"queuedChangeIds":["queued"],"heldChangeIds":["held"]}',
  'document/library/buckets/sources/0#0':
    '1:{"sources":[{"id":"source-arc","name":"Arc","isCustom":true,"updatedAt":2,"deleted":false}],"profiles":[],"folders":[],"bookmarks":[]}',
  'document/library/buckets/profiles/0#0':
    '1:{"sources":[],"profiles":[{"id":"profile-work","sourceId":"source-arc","name":"Work","createdAt":1,"updatedAt":2,"deleted":false}],"folders":[],"bookmarks":[]}',
  'document/library/buckets/folders/22#0':
    '1:{"sources":[],"profiles":[],"folders":[{"id":"folder-news","profileId":"profile-work","parentId":null,"title":"News","order":1,"addedAt":1,"updatedAt":2,"deleted":false}],"bookmarks":[]}',
  'document/library/buckets/folders/15#0':
    '1:{"sources":[],"profiles":[],"folders":[{"id":"folder-archive","profileId":"profile-work","parentId":null,"title":"Archive","order":2,"addedAt":1,"updatedAt":2,"deleted":true,"deletedAt":2}],"bookmarks":[]}',
  'document/library/buckets/bookmarks/230#0':
    '1:{"sources":[],"profiles":[],"folders":[],"bookmarks":[{"id":"bookmark-alpha","profileId":"profile-work","folderId":"folder-news","title":"أخبار 📚","url":"https://alpha.example/","order":1,"addedAt":1,"updatedAt":2,"deleted":false}]}',
  'document/library/buckets/bookmarks/46#0':
    '1:{"sources":[],"profiles":[],"folders":[],"bookmarks":[{"id":"bookmark-deleted","profileId":"profile-work","folderId":"folder-archive","title":"Deleted","url":"https://deleted.example/","order":1,"addedAt":1,"updatedAt":2,"deleted":true,"deletedAt":2}]}',
  'document/library/changes/queued#0':
    '2:{"id":"queued","summary":{"operation":"add","subject":"bookmark","count":1},"records":{"sources":[],"profiles":[],"folders":[],',
  'document/library/changes/queued#1':
    '"bookmarks":[{"id":"bookmark-queued","profileId":"profile-work","folderId":null,"title":"Queued","url":"https://queued.example/","order":3,"addedAt":1,"updatedAt":2,"deleted":false}]}}',
  'document/library/changes/held#0':
    '1:{"id":"held","summary":{"operation":"add","subject":"bookmark","count":1},"records":{"sources":[],"profiles":[],"folders":[],"bookmarks":[{"id":"bookmark-held","profileId":"profile-work","folderId":null,"title":"Held","url":"https://held.example/","order":4,"addedAt":1,"updatedAt":2,"deleted":false}]}}',
  'document/state/settings#0':
    '1:{"values":{"language":"ar","theme":"dark","layout":"compact","searchEngine":"ecosia","pauseMediaOnHide":false,"privacyBlur":true,"idleSeconds":30,"shortcuts":{"newTab":"Ctrl+KeyN"},"showToggleNotification":true,"windowLevel":"floating","syncLibrary":false,"syncConfig":false},"updatedAt":{"language":2}}',
  'document/state/libraryLocation#0': '1:{"profileId":"profile-work","folderId":"folder-news"}',
  'document/state/tabs#0':
    '1:{"list":{"items":[{"id":"tab","updatedAt":2,"order":0,"url":"https://alpha.example/","title":"Alpha","pinned":true,"background":false,"emulationId":"kiosk"}],"tombstones":[{"id":"removed","updatedAt":1}]},"activeTabId":"tab"}',
  'document/state/routing#0':
    '1:{"items":[{"id":"rule","updatedAt":2,"order":0,"pattern":"*.bank.example","target":"external"}],"tombstones":[{"id":"removed","updatedAt":1}]}',
  'document/state/emulations#0':
    '1:{"items":[{"id":"kiosk","updatedAt":2,"order":0,"name":"Kiosk","width":1080,"height":1920,"userAgent":"Kiosk/1.0"}],"tombstones":[{"id":"removed","updatedAt":1}]}',
  'document/state/entitlement#0':
    '1:{"current":{"tier":"pro","expiresAt":4102444800000,"restoredAt":2,"uid":"account"},"purchaserUid":"account"}',
  'document/state/displays#0': '1:{"preferredDisplayId":"2","frames":{"2":{"left":0,"top":0,"right":0.5,"bottom":1}}}',
  'document/state/extensions#0':
    '1:{"items":[{"id":"aaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaa","updatedAt":2,"order":0,"name":"Reader","version":"1.0","description":"Enlarges text","isEnabled":true,"contentScripts":[{"matches":["https://*.example/*"],"excludeMatches":["https://bank.example/*"],"includeGlobs":["*news*"],"excludeGlobs":["*print*"],"runAt":"document_idle","js":"enlargeText();","css":["p { font-size: 2em }"]}]}],"tombstones":[{"id":"removed","updatedAt":1}]}',
  'document/state/workflows#0':
    '1:[{"id":"digest","name":"Digest","steps":[{"id":"1","type":"openUrl","url":"https://alpha.example/"},{"id":"2","type":"wait","seconds":2},{"id":"3","type":"extractText","selector":"main"},{"id":"4","type":"addBookmark","url":null,"title":"Digest","location":{"profileId":"profile-work","folderId":null}},{"id":"5","type":"summarize","backend":"cloud"}],"version":2,"origin":"manual","updatedAt":2,"approval":{"workflowVersion":2,"grantedAt":2}}]',
  'document/state/activeRuns#0':
    '1:[{"id":"active","workflowId":"digest","workflowName":"Digest","workflowVersion":1,"steps":[{"id":"1","type":"openUrl","url":"https://alpha.example/"}],"state":"running","startedAt":1,"endedAt":null,"log":[],"stepStartedAt":1,"stopReason":null,"temporaryTabId":null}]',
  'document/state/endedRuns#0':
    '1:[{"id":"ended","workflowId":"digest","workflowName":"Digest","workflowVersion":2,"steps":[{"id":"1","type":"openUrl","url":"https://alpha.example/"},{"id":"2","type":"wait","seconds":2},{"id":"3","type":"extractText","selector":"main"},{"id":"4","type":"addBookmark","url":null,"title":"Digest","location":{"profileId":"profile-work","folderId":null}},{"id":"5","type":"summarize","backend":"cloud"}],"state":"failed","startedAt":1,"endedAt":2,"log":[{"outcome":{"kind":"pageLoaded","url":"https://alpha.example/"},"durationMs":5},{"outcome":{"kind":"waited","seconds":2},"durationMs":5},{"outcome":{"kind":"textSaved","characterCount":9,"isTruncated":false},"durationMs":5},{"outcome":{"kind":"bookmarkAdded","url":"https://alpha.example/","folderName":"Work"},"durationMs":5}],"stepStartedAt":null,"stopReason":"quotaExceeded","temporaryTabId":null}]',
  'document/state/agent#0':
    '1:{"isEnabled":true,"port":8123,"scopes":{"tabs":true,"navigation":false,"bookmarks":true},"profileIds":["profile-work"],"confirmsEveryChange":true,"tokenCreatedAt":2}',
  'document/state/agentLog#0': '1:[{"id":1,"at":2,"method":"list_tabs","result":"allowed","count":3}]',
};
