import { useEffect } from 'react';

import { ErrorState, SheetFrame } from '../../common/components';
import { useLayer } from '../hooks/useLayer';
import { useObject } from '../hooks/useObject';
import ObjectDetails from './ObjectDetails';

/** The share of the screen that the sheet covers when it opens. */
export const OBJECT_SHEET_HEIGHT_RATIO = 0.55;

const SNAP_POINTS = [`${Math.round(OBJECT_SHEET_HEIGHT_RATIO * 100)}%`, '90%'];

interface ObjectSheetProps {
  objectId: string;
  /** Also called when the object is deleted. */
  onClose: () => void;
  onSelectObject: (objectId: string) => void;
  onStartNavigation: (objectId: string) => void;
}

export default function ObjectSheet({ objectId, onClose, onSelectObject, onStartNavigation }: ObjectSheetProps) {
  const { data: object, error, refetch } = useObject(objectId);
  const layer = useLayer(object?.layerId);

  useEffect(() => {
    if (object === null) onClose();
  }, [object, onClose]);

  return (
    // The key reopens the sheet for a linked object, at its first height and scrolled to the top.
    <SheetFrame key={objectId} hasBackdrop={false} snapPoints={SNAP_POINTS} onClose={onClose} testID="object-sheet">
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {object && layer && (
        <ObjectDetails
          object={object}
          layer={layer}
          onSelectObject={onSelectObject}
          onStartNavigation={onStartNavigation}
        />
      )}
    </SheetFrame>
  );
}
