import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useState } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { i18n, resolveLocale } from '../../i18n';
import { changeThemeIfDue, selectSettings } from '../../redux';
import { useServices } from '../../services';
import { THEMES } from '../../theme';
import { ModalHost, useAppStateListener } from '../ui';

const PAPER_SETTINGS = {
  // Icons are glyphs of a font, which a screen reader would otherwise read as part of a label.
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons aria-hidden name={name} color={color} size={size} />
  ),
};

/** Applies the theme and language settings to its children without remounting them. */
export default function PreferencesProvider({ children }) {
  const dispatch = useDispatch();
  const { localization } = useServices();
  const { themeId, randomTheme, language } = useSelector(selectSettings);
  const [deviceTags, setDeviceTags] = useState(localization.getLanguageTags);
  const locale = resolveLocale(language, deviceTags);

  useLayoutEffect(() => {
    i18n.changeLanguage(locale);
  }, [locale]);

  // A launch also counts as coming to the foreground, once the stored setting has loaded.
  useLayoutEffect(() => {
    if (randomTheme) dispatch(changeThemeIfDue());
  }, [randomTheme, dispatch]);

  useAppStateListener((appState) => {
    if (appState !== 'active') return;
    dispatch(changeThemeIfDue());
    // Android keeps the app running when the system language changes.
    setDeviceTags(localization.getLanguageTags());
  });

  return (
    <PaperProvider theme={THEMES[themeId]} settings={PAPER_SETTINGS}>
      {/* The status bar is transparent over the app bar, which is dark in every theme. */}
      <StatusBar style="light" />
      <ModalHost>{children}</ModalHost>
    </PaperProvider>
  );
}
