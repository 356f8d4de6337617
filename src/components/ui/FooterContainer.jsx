import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {View} from 'react-native';
import {useFooterHeight} from '../../context/footerHeight.jsx';

function HeightReportingView(viewProps) {
  const isFocused = useIsFocused();
  const [, setFooterHeight] = useFooterHeight();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setFooterHeight(height);
    return () => setFooterHeight(0);
  }, [height, isFocused, setFooterHeight]);

  return <View {...viewProps} onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)} />;
}

/** A view at the bottom of a screen that toasts stay above. Outside a navigator, as on the lock, it is a plain view. */
export default function FooterContainer(viewProps) {
  const Container = useContext(NavigationContext) ? HeightReportingView : View;
  return <Container {...viewProps} />;
}
