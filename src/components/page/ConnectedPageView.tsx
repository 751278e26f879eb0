import { memo, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { createEmulationScript } from '../../domain/page/scripts/emulationScript';
import { createPageScript } from '../../domain/page/scripts/pageScript';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectExtensionScript } from '../../redux/extensions/extensionsSlice';
import { attachPageView } from '../../redux/pages/attachPageView';
import { selectTabEmulation } from '../../redux/pages/pageSelectors';
import { reloadTab } from '../../redux/pages/pageThunks';
import { handleNavigationRequest, handlePageViewEvent } from '../../redux/pages/pageViewCallbacks';
import type { PageViewHandle } from '../../services/browser/PageView';
import { useOutgoingLinks } from './useOutgoingLinks';

interface ConnectedPageViewProps {
  tabId: string;
  viewId: string;
  initialUrl: string;
}

/** Connects one `Services.PageView` to the store. */
export const ConnectedPageView = memo(({ tabId, viewId, initialUrl }: ConnectedPageViewProps) => {
  const { PageView } = useServices();
  const dispatch = useAppDispatch();
  const viewRef = useRef<PageViewHandle>(null);
  const context = { tabId, viewId, onOutgoingLink: useOutgoingLinks(tabId) };
  const emulation = useAppSelector(state => selectTabEmulation(state, tabId));
  const extensionScript = useAppSelector(selectExtensionScript);
  const pageScript = useMemo(() => createPageScript(viewId), [viewId]);
  const emulationScript = emulation ? createEmulationScript(emulation) : '';
  const userAgent = emulation?.userAgent || undefined;

  useLayoutEffect(() => {
    return viewRef.current ? dispatch(attachPageView(tabId, viewRef.current)) : undefined;
  }, [dispatch, tabId]);
  useReloadOnChange(tabId, JSON.stringify([userAgent, emulationScript]));

  return (
    <PageView
      ref={viewRef}
      initialUrl={initialUrl}
      userAgent={userAgent}
      startScript={[pageScript, emulationScript, extensionScript].join('\n')}
      // Reaches the subframes on iOS, and the top frame if a syntax error in an extension stops `startScript`.
      endScript={pageScript}
      onNavigationRequest={request => dispatch(handleNavigationRequest(context, request))}
      onEvent={event => dispatch(handlePageViewEvent(context, event))}
    />
  );
});

/** Reloads after the render, so that the view already has the props that `loadSettings` stands for. */
function useReloadOnChange(tabId: string, loadSettings: string): void {
  const dispatch = useAppDispatch();
  const appliedSettings = useRef(loadSettings);
  useEffect(() => {
    if (appliedSettings.current !== loadSettings) {
      appliedSettings.current = loadSettings;
      dispatch(reloadTab(tabId));
    }
  }, [dispatch, tabId, loadSettings]);
}
