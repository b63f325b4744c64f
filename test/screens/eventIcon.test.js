import { render } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { EventIcon } from '../../src/components';
import { INITIAL_DATASET, listUnique } from '../../src/domain';

const renderPathData = (event) =>
  render(<EventIcon event={event} />).UNSAFE_getByType(Path).props.d;

test('the eight apparatus and a custom event each have their own drawing', () => {
  const events = [...INITIAL_DATASET.events, { id: 'mushroom' }];
  expect(listUnique(events.map(renderPathData))).toHaveLength(9);
});
