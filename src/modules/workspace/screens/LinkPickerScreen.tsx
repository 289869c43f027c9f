import type { RootScreenProps } from '../../../types/navigation';
import { useLayer } from '../../objects/hooks/useLayer';
import LinkPicker from '../components/form/LinkPicker';

export default function LinkPickerScreen({ navigation, route }: RootScreenProps<'LinkPicker'>) {
  const { layerId, ...source } = route.params;
  const layer = useLayer(layerId);

  const handlePick = (localId: string): void =>
    navigation.popTo('ObjectForm', { pickedObject: { localId } }, { merge: true });

  return layer ? <LinkPicker {...source} layer={layer} onPick={handlePick} onCancel={navigation.goBack} /> : null;
}
