import { Children } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../text';
import CardCell from './CardCell';

/** A card of a few rows. Use CardList for any list that can grow long. */
export default function CardGroup({ title, children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {title && <SectionTitle>{title}</SectionTitle>}
      {rows.map((row, index) => (
        <CardCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardCell>
      ))}
    </View>
  );
}
