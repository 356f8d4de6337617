import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState} from 'react';
import {useAppearance, useColors} from '../context/appearance.jsx';

const Stack = createNativeStackNavigator();

/**
 * A stack of `screens`, a map from route name to component whose first entry is the initial route. `children` mount
 * once they can navigate.
 */
export default function StackContainer({screens, children}) {
  const {colorScheme} = useAppearance();
  const colors = useColors();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {...DefaultTheme.colors, ...colors},
    }),
    [colorScheme, colors],
  );

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
