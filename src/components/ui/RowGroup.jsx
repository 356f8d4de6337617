import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import Card from './Card.jsx';
import Divider from './Divider.jsx';

/** A card of rows with a divider between them. */
export default function RowGroup({children}) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 2},
});
