import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/forms/Chip';
import { Select } from '../../../components/forms/Select';
import { Card, Row, Stack } from '../../../components/layout';
import { LiveText } from '../../../components/LiveText';
import { Text } from '../../../components/Text';
import { MOST_POURS } from '../../../redux/whisky/flights';
import { keyOf } from './useScoreEntry';

/** @import { Cell } from './useScoreEntry' */

/** More would push the fields off the screen. */
const MOST_CHIPS = 12;

/** @param {Cell} cell */
const glassTitle = ({ glass }) =>
  glass.name === `Glass ${glass.label}` ? glass.name : `${glass.label}. ${glass.name}`;

/**
 * Everyone's scores for one pour, or one guest's for every pour.
 * @param {object} props
 * @param {import('./ScoreSheet').Order} props.order
 * @param {Cell[][]} props.pages
 * @param {number} props.page
 * @param {(page: number) => void} props.onPage
 * @param {(cell: Cell) => import('react').ReactNode} props.fieldOf
 * @param {Map<string, string>} props.errors
 */
export function ScoreList({ order, pages, page, onPage, fieldOf, errors }) {
  const byPour = order === 'pour';
  const cells = pages[page];
  const noun = byPour ? 'Pour' : 'Guest';
  const titleOf = (/** @type {Cell} */ cell) => (byPour ? glassTitle(cell) : cell.guest.name);
  return (
    <Stack>
      {pages.length > MOST_CHIPS ? (
        <Row>
          <Select
            neutral
            label={noun}
            options={pages.map(([first], value) => ({ value, title: titleOf(first) }))}
            value={page}
            onChange={onPage}
          />
        </Row>
      ) : (
        <Row wrap gap="xs" role="radiogroup" aria-label={noun}>
          {pages.map(([{ guest, glass }], at) => (
            <View key={at} style={byPour && pages.length <= MOST_POURS && styles.even}>
              <Chip
                role="radio"
                label={byPour ? glass.label : guest.name}
                name={byPour ? `Pour ${glass.label}: ${glass.name}` : guest.name}
                selected={at === page}
                onPress={() => onPage(at)}
              />
            </View>
          ))}
        </Row>
      )}
      <Card title={titleOf(cells[0])} gap="sm">
        {cells.map((cell, at) => (
          // By position, so that the fields outlast a turn of the page, and the keypad stays up.
          <Stack key={at} gap="xs">
            <Row>
              <Stack grow>
                <Text>{byPour ? cell.guest.name : glassTitle(cell)}</Text>
              </Stack>
              <View style={styles.field}>{fieldOf(cell)}</View>
            </Row>
            {errors.has(keyOf(cell)) && (
              <LiveText variant="label" tone="bad" role="alert">
                {errors.get(keyOf(cell))}
              </LiveText>
            )}
          </Stack>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ even: { flexGrow: 1 }, field: { width: 96 } });
