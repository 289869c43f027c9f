import { useNavigation } from '@react-navigation/native';

import type { Geometry, Layer } from '../../../../types/domain';
import type { ObjectFormControl, ObjectFormResults } from '../../../objects/types/objectForm';
import LinkSection from '../../../relations/components/LinkSection';
import { useFormLinks } from '../../../relations/hooks/useFormLinks';

interface FormLinksProps extends Pick<ObjectFormResults, 'pickedObject'> {
  objectId: string;
  layer: Layer;
  geometry: Geometry;
  control: ObjectFormControl;
}

export default function FormLinks({ objectId, layer, geometry, control, pickedObject }: FormLinksProps) {
  const navigation = useNavigation();
  const { links, removeLink } = useFormLinks(objectId, control, pickedObject);

  const handleLink = (): void => {
    const linkedObjectIds = links.map((link) => link.object.localId);
    navigation.navigate('LinkPicker', { layerId: layer.id, objectId, geometry, linkedObjectIds });
  };

  return (
    <LinkSection links={links} canLink={layer.relationTargets.length > 0} onLink={handleLink} onUnlink={removeLink} />
  );
}
