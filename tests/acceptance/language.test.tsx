import { fireEvent, screen } from '@testing-library/react-native';
import { I18nManager, StyleSheet } from 'react-native';
import { chooseMenuItem } from '../support/browserFlows';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

/** Returns the `direction` style that `element` has or inherits, which is what Yoga lays it out by. */
function getLayoutDirection(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? getLayoutDirection(element.parent);
}

async function getHeadingDirection(name) {
  return getLayoutDirection(await screen.findByRole('heading', { name }));
}

async function switchToArabic() {
  await chooseMenuItem('Settings');
  await pressButton('Language');
  fireEvent.press(screen.getByRole('radio', { name: 'العربية' }));
  await screen.findByRole('heading', { name: 'الإعدادات' });
}

describe('runtime language change', () => {
  test('Arabic translates and mirrors the open screen with no restart', async () => {
    // `forceRTL` takes effect only after a restart.
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
    await renderApp();

    await switchToArabic();

    expect(await getHeadingDirection('الإعدادات')).toBe('rtl');
    expect(screen.queryByText('Language')).not.toBeOnTheScreen();
    expect(forceRtl).not.toHaveBeenCalled();
  });

  test('the screen under Settings is translated and mirrored too', async () => {
    await renderApp();
    await switchToArabic();

    await pressButton('رجوع');

    expect(getLayoutDirection(await screen.findByRole('button', { name: 'القائمة' }))).toBe('rtl');
  });

  test('a sheet is mirrored', async () => {
    await renderApp();
    await switchToArabic();

    await pressButton('اللغة');

    expect(await getHeadingDirection('اللغة')).toBe('rtl');
  });

  test('English restores the left-to-right layout', async () => {
    await renderApp();
    await switchToArabic();

    await pressButton('اللغة');
    fireEvent.press(screen.getByRole('radio', { name: 'English' }));

    expect(await getHeadingDirection('Settings')).toBe('ltr');
  });
});
