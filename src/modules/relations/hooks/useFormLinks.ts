import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';

import type { AccountServices } from '../../../services/createAccountServices';
import { useAccountQuery } from '../../../store/hooks';
import type { LinkedObject } from '../../../types/domain';
import type { ObjectFormControl } from '../../objects/types/objectForm';

/** `relationIds` is empty for a link that is not saved yet. */
export type FormLink = Omit<LinkedObject, 'isPending'>;

interface FormLinks {
  links: FormLink[];
  removeLink: (link: FormLink) => void;
}

/** Returns the links that `objectId` will have once its form is saved. Each new `pickedObject` adds one. */
export function useFormLinks(
  objectId: string,
  control: ObjectFormControl,
  pickedObject: { localId: string } | undefined,
): FormLinks {
  const { field: added } = useController({ control, name: 'addedLinkObjectIds' });
  const { field: removed } = useController({ control, name: 'removedRelationIds' });
  const { data: storedLinks = [] } = useAccountQuery(['linkedObjects', objectId], (services) =>
    services.relations.listLinkedObjects(objectId),
  );
  const { data: addedLinks = [] } = useAccountQuery(
    ['addedLinks', added.value],
    (services) => readAddedLinks(services, added.value),
    { placeholderData: keepPreviousData },
  );

  const addLink = useEffectEvent((targetId: string) => {
    const storedLink = storedLinks.find((link) => link.object.localId === targetId);
    if (storedLink) removed.onChange(removed.value.filter((id) => !storedLink.relationIds.includes(id)));
    else if (!added.value.includes(targetId)) added.onChange([...added.value, targetId]);
  });

  useEffect(() => {
    if (pickedObject) addLink(pickedObject.localId);
  }, [pickedObject]);

  const keptLinks = storedLinks.filter((link) => link.relationIds.some((id) => !removed.value.includes(id)));
  // Between a save and the closing of the form, an added link is also a stored one.
  const newLinks = addedLinks.filter(({ object }) => !keptLinks.some((link) => link.object.localId === object.localId));

  return {
    links: [...keptLinks, ...newLinks],
    removeLink: (link) => {
      added.onChange(added.value.filter((id) => id !== link.object.localId));
      removed.onChange([...removed.value, ...link.relationIds]);
    },
  };
}

async function readAddedLinks(services: AccountServices, objectIds: string[]): Promise<FormLink[]> {
  const links: FormLink[] = [];
  for (const objectId of objectIds) {
    const object = await services.objects.get(objectId);
    const layer = object && (await services.layers.get(object.layerId));
    if (object && layer) links.push({ object, layer, relationIds: [] });
  }
  return links;
}
