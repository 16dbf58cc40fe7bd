import {fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {lightTheme} from '../../app/theme.js';
import {AiText} from './AiText.js';

function draw(text) {
  render(
    <ThemeProvider theme={lightTheme}>
      <AiText text={text} />
    </ThemeProvider>,
  );
}

test('Markdown is drawn without its marks', () => {
  draw('## Signs\n\n- **Crackles**');
  expect(screen.getByText('Crackles')).toBeOnTheScreen();
});

test.each(['(c) is +-5', '>5 mEq/L', '<90 or >180'])('"%s" is shown as written', (text) => {
  draw(`- ${text}`);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('numbers multiplied with asterisks don’t run together', () => {
  draw('5*80*60');
  expect(screen.getByText('5×80×60')).toBeOnTheScreen();
});

test('a link opens nothing', () => {
  draw('[Read more](https://example.com)');
  fireEvent.press(screen.getByText('Read more'));
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('an image is never fetched', () => {
  draw('[![chart](https://example.com/chart.png)](https://example.com)');
  expect(JSON.stringify(screen.toJSON())).not.toContain('example.com');
});
