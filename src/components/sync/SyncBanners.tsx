import { SignInBanner } from '../account/SignInBanner';
import { PauseBanner } from './PauseBanner';
import { RejectionBanner } from './RejectionBanner';

/** The sync problems that need the user, as siblings that the parent spaces. Usually renders nothing. */
export function SyncBanners() {
  return (
    <>
      <SignInBanner />
      <PauseBanner />
      <RejectionBanner />
    </>
  );
}
