import type { Library } from '../../domain/library/library';
import { shortenText } from '../../domain/unicode';
import { getDisplayHost, parseWebUrl } from '../../domain/url';
import { findBookmarkLocation } from '../../domain/workflows/bookmarkLocation';
import type { Step } from '../../domain/workflows/step';
import { findPreviousStepIndex, usesActiveTab } from '../../domain/workflows/stepOrder';
import { isolateLeftToRight, joinDetails } from '../../i18n/bidi';
import { i18n } from '../../i18n/i18n';
import { createLibraryNames } from '../../i18n/libraryNames';

const MAX_SHOWN_PATH_LENGTH = 24;

export function formatHost(url: string): string {
  return isolateLeftToRight(getDisplayHost(url));
}

/** Returns the host and what follows it. The scheme and any credentials, which could pose as the host, are omitted. */
function formatShortUrl(url: string): string {
  const path = parseWebUrl(url)?.href.replace(/^\w+:\/\/[^/]*|\/$/g, '') ?? '';
  return isolateLeftToRight(getDisplayHost(url) + shortenText(path, MAX_SHOWN_PATH_LENGTH));
}

export function describeBookmarkFolder({ location }: Pick<Step<'addBookmark'>, 'location'>, library: Library): string {
  const currentLocation = findBookmarkLocation(library, location);
  if (currentLocation) {
    return createLibraryNames(library).getLocationPath(currentLocation);
  }
  return i18n.t(location ? 'workflows.details.deletedFolder' : 'library.firstProfileName');
}

/** Returns one line that says how the step at `index` is configured. */
export function describeStep(steps: readonly Step[], index: number, library: Library): string {
  const step = steps[index];
  const activePage = usesActiveTab(steps, index) ? i18n.t('workflows.details.activePage') : '';
  switch (step.type) {
    case 'openUrl':
      return formatShortUrl(step.url);
    case 'extractText':
      return step.selector === null
        ? activePage || i18n.t('workflows.form.wholePage')
        : joinDetails([isolateLeftToRight(step.selector), activePage]);
    case 'summarize': {
      const number = findPreviousStepIndex(steps, index, 'extractText') + 1;
      const source =
        number > 0 ? i18n.t('workflows.details.textFromStep', { number }) : i18n.t('workflows.details.noText');
      return joinDetails([source, i18n.t(`workflows.details.backends.${step.backend}`)]);
    }
    case 'addBookmark':
      return joinDetails([step.url ? formatShortUrl(step.url) : activePage, describeBookmarkFolder(step, library)]);
    case 'wait':
      return i18n.t('workflows.details.seconds', { count: step.seconds });
  }
}
