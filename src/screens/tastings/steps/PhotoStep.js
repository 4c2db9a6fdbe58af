import { View } from 'react-native';
import { Columns } from '../../../components/layout';
import { PhotoField } from '../../photos/PhotoField';

/** @param {import('./steps').StepProps} props */
export function PhotoStep({ form: { values, change }, photoProps }) {
  return (
    <Columns>
      <PhotoField
        value={values.photoName}
        onChange={(photoName) => change({ photoName })}
        {...photoProps}
      />
      <View />
    </Columns>
  );
}
