import { Select } from '../../../components/forms/Select';
import { Row } from '../../../components/layout';
import { capitalize } from '../../../redux/common/text';
import { selectFilterOptions } from '../../../redux/features/tastings/filter';
import { useAppSelector } from '../../../redux/hooks';

/** @import { TastingFilter } from '../../../redux/features/tastings/filter' */

/** @type {Record<keyof TastingFilter, string>} What each filter is called while it is off. */
const ANY = {
  year: 'Any year',
  region: 'Any region',
  cask: 'Any cask',
  rating: 'Any rating',
  blind: 'Blind or not',
};

/** @param {{filter: TastingFilter, onChange: (filter: TastingFilter) => void}} props */
export function TastingFilters({ filter, onChange }) {
  const options = useAppSelector(selectFilterOptions);
  return (
    <Row wrap role="group" aria-label="Filters">
      {
        /** @type {(keyof TastingFilter)[]} */ (Object.keys(ANY)).map((name) => {
          const chosen = filter[name];
          // What is chosen stays an option after its last note has gone.
          const titles = [...new Set([...options[name], chosen ?? []].flat())];
          return (
            titles.length > 0 && (
              <Select
                key={name}
                label={capitalize(name)}
                options={[
                  { value: null, title: ANY[name] },
                  ...titles.map((title) => ({ value: title, title })),
                ]}
                value={chosen}
                onChange={(value) => onChange({ ...filter, [name]: value })}
              />
            )
          );
        })
      }
    </Row>
  );
}
