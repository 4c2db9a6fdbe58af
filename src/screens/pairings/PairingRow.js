import { memo } from 'react';
import { Stars } from '../../components/forms/Stars';
import { CigaretteIcon, MusicIcon, UtensilsIcon } from '../../components/icons';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';
import { joinFacts } from '../../redux/common/text';
import { selectNameOf } from '../../redux/features/cellar/labels';
import { useAppSelector } from '../../redux/hooks';
import { useBottleOf } from '../shared/bottles/useBottleOf';
import { useAppNavigation } from '../shared/useAppNavigation';

const ICONS = { food: UtensilsIcon, cigar: CigaretteIcon, music: MusicIcon };

/** More than two lines can show, but far less than a whole note for a screen reader. */
const EXCERPT_LENGTH = 200;

export const PairingRow = memo(
  /** @param {{pairing: import('../../redux/records/kinds/pairings').Pairing, named?: boolean}} props */
  function PairingRow({ pairing, named }) {
    const navigation = useAppNavigation();
    const { accent } = useColors();
    const { bottle, name: lastName, deletedMark } = useBottleOf(pairing);
    const name = useAppSelector((state) => (bottle ? selectNameOf(state)(bottle) : lastName));
    const { id, type, subject, rating, note } = pairing;
    const Icon = ICONS[type];
    return (
      <LinkCard
        onPress={() => navigation.navigate('PairingForm', { id })}
        before={<Icon size={22} color={accent} />}
      >
        <Text variant="strong">{subject}</Text>
        {named && <Text variant="small">{joinFacts(`with ${name}`, deletedMark)}</Text>}
        <Stars label={`${type}, rated`} value={rating} />
        {note ? (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {note.slice(0, EXCERPT_LENGTH)}
          </Text>
        ) : null}
      </LinkCard>
    );
  },
);
