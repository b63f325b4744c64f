import { isRandomThemeDue, pickRandomTheme } from '../../domain';
import { noticeShown } from '../NoticeSlice';
import { selectSettings, settingsChanged } from '../SettingsSlice';

export const changeTheme = (themeId) => (dispatch) =>
  dispatch(settingsChanged({ themeId, themeChangedAt: Date.now() }));

export const setRandomTheme = (randomTheme) => (dispatch) =>
  dispatch(settingsChanged({ randomTheme, themeChangedAt: Date.now() }));

export const changeThemeIfDue = () => (dispatch, getState) => {
  const settings = selectSettings(getState());
  if (isRandomThemeDue(settings, Date.now())) {
    dispatch(changeTheme(pickRandomTheme(settings.themeId, Math.random())));
  }
};

export const openHelp =
  () =>
  async (dispatch, _getState, { appInfo, links }) => {
    if (!(await links.isReachable(appInfo.helpUrl))) {
      dispatch(noticeShown({ messageKey: 'errors.noConnection' }));
      return;
    }
    await links
      .openUrl(appInfo.helpUrl)
      .catch(() => dispatch(noticeShown({ messageKey: 'errors.noBrowser' })));
  };
