import { ScrollView } from 'react-native';
import Column from './Column';
import InputScrollView from './InputScrollView';
import useScrollProps from './useScrollProps';

export default function ScrollBody({ hasInputs = false, children }) {
  const scrollProps = useScrollProps();
  const Container = hasInputs ? InputScrollView : ScrollView;
  return (
    <Container {...scrollProps}>
      <Column>{children}</Column>
    </Container>
  );
}
