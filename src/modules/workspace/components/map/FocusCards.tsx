import type { MapFocus } from '../../hooks/useMapFocus';
import AddressCard from '../address/AddressCard';
import GuidanceCard from '../guidance/GuidanceCard';

interface FocusCardsProps {
  focus: MapFocus;
}

/** The cards of a found address and of the navigation target. */
export default function FocusCards({ focus }: FocusCardsProps) {
  const { address, navigationTarget } = focus;

  const handleOpenTarget = (objectId: string) => {
    focus.stopNavigation();
    focus.selectObject(objectId);
  };

  return (
    <>
      {address && <AddressCard address={address} onClose={focus.clearAddress} />}
      {navigationTarget && (
        <GuidanceCard
          key={navigationTarget.object.localId}
          target={navigationTarget}
          onOpen={() => handleOpenTarget(navigationTarget.object.localId)}
          onStop={focus.stopNavigation}
        />
      )}
    </>
  );
}
