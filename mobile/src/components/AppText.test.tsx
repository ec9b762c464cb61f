import { render, screen } from '@testing-library/react-native';

import { LanguageProvider } from '@/i18n';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SectionLabel } from './Section';
import { TextField } from './TextField';

function renderIn(language, element) {
  render(<LanguageProvider language={language}>{element}</LanguageProvider>);
}

// On a phone, textAlign "left" is the start of the node's own direction.
test('Urdu text starts at the right in Nastaliq', () => {
  renderIn('ur', <AppText>سلام</AppText>);

  expect(screen.getByText('سلام')).toHaveStyle({
    direction: 'rtl',
    writingDirection: 'rtl',
    textAlign: 'left',
    fontFamily: 'NotoNastaliqUrdu_400Regular',
  });
});

test('Nastaliq gets room for tall letters without moving its neighbours', () => {
  renderIn('ur', <AppText>کھینچ</AppText>);

  expect(screen.getByText('کھینچ')).toHaveStyle({ paddingTop: 12, marginTop: -12 });
});

test('a number under an Urdu interface uses the Latin font', () => {
  renderIn('ur', <AppText>2:255</AppText>);

  expect(screen.getByText('2:255')).toHaveStyle({ fontFamily: 'Inter_400Regular' });
});

test('English text stays left-to-right under an Urdu interface', () => {
  renderIn('ur', <AppText language="en">Peace</AppText>);

  expect(screen.getByText('Peace')).toHaveStyle({
    direction: 'ltr',
    textAlign: 'left',
    fontFamily: 'Inter_400Regular',
  });
});

test('Arabic text stays right-to-left under an English interface', () => {
  renderIn('en', <AppText language="ar">سلام</AppText>);

  expect(screen.getByText('سلام')).toHaveStyle({ direction: 'rtl', writingDirection: 'rtl' });
});

test('an Arabic input aligns to the physical right', () => {
  renderIn('ar', <TextField label="name" value="" />);

  expect(screen.getByLabelText('name')).toHaveStyle({ direction: 'ltr', textAlign: 'right' });
});

test('an arrow mirrors in Arabic', () => {
  renderIn('ar', <Icon name="arrow-left" />);

  expect(screen.getByTestId('icon-arrow-left', { includeHiddenElements: true })).toHaveStyle({
    transform: [{ scaleX: -1 }],
  });
});

test('the play icon does not mirror in Arabic', () => {
  renderIn('ar', <Icon name="play" />);

  expect(screen.getByTestId('icon-play', { includeHiddenElements: true })).not.toHaveStyle({
    transform: [{ scaleX: -1 }],
  });
});

test('a Turkish label is uppercased with the dotted İ', () => {
  renderIn('tr', <SectionLabel label="ilgili" />);

  expect(screen.getByText('İLGİLİ')).toBeOnTheScreen();
});
