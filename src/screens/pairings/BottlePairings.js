import { useState } from 'react';
import { Button } from '../../components/Button';
import { PlusIcon } from '../../components/icons';
import { Heading, Row, Stack } from '../../components/layout';
import { plural } from '../../redux/common/text';
import { selectPairingsOfWhisky } from '../../redux/features/pairings/selectors';
import { useAppSelector } from '../../redux/hooks';
import { useAppNavigation } from '../shared/useAppNavigation';
import { PairingRow } from './PairingRow';

/** Only the best at first, so that the tastings stay within reach. */
const AT_FIRST = 3;

/** @param {{bottle: {id: string}}} props */
export function BottlePairings({ bottle }) {
  const navigation = useAppNavigation();
  const pairings = useAppSelector((state) => selectPairingsOfWhisky(state, bottle.id));
  const [all, setAll] = useState(false);
  return (
    <Stack gap="sm">
      <Row wrap spread>
        <Heading>{pairings.length ? plural(pairings.length, 'pairing') : 'Pairings'}</Heading>
        <Button
          label="Add pairing"
          variant="quiet"
          icon={PlusIcon}
          onPress={() => navigation.navigate('PairingForm', { bottleId: bottle.id })}
        />
      </Row>
      {(all ? pairings : pairings.slice(0, AT_FIRST)).map((pairing) => (
        <PairingRow key={pairing.id} pairing={pairing} />
      ))}
      {!all && pairings.length > AT_FIRST && (
        <Button
          label={`Show all ${pairings.length} pairings`}
          variant="quiet"
          onPress={() => setAll(true)}
        />
      )}
    </Stack>
  );
}
