import { memo } from 'react';
import { needsView } from '../../domain/page/pageLoad';
import { useAppSelector } from '../../hooks/useStore';
import { selectLivePage } from '../../redux/pages/pagesSlice';
import { ConnectedPageView } from './ConnectedPageView';
import { EmulationFrame } from './EmulationFrame';
import { ErrorPage } from './ErrorPage';
import { HideableLayer } from './HideableLayer';
import { LoadingPage } from './LoadingPage';

interface PageLayerProps {
  tabId: string;
  isActive: boolean;
}

/** One live page: its view, or the loading or error page while the view's document does not match the address. */
export const PageLayer = memo(({ tabId, isActive }: PageLayerProps) => {
  const page = useAppSelector(state => selectLivePage(state, tabId));
  if (!page) {
    return null;
  }
  const { viewId, load } = page;
  return (
    <HideableLayer isHidden={!isActive}>
      <HideableLayer isHidden={load.failure !== null}>
        <EmulationFrame tabId={tabId}>
          <HideableLayer isHidden={!load.isCommitted}>
            {needsView(load) && <ConnectedPageView key={viewId} tabId={tabId} viewId={viewId} initialUrl={load.url} />}
          </HideableLayer>
        </EmulationFrame>
      </HideableLayer>
      {isActive && !load.isCommitted && !load.failure && <LoadingPage url={load.url} />}
      {isActive && load.failure && <ErrorPage tabId={tabId} failure={load.failure} />}
    </HideableLayer>
  );
});
