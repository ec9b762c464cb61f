import createConfig from './app.config';
import { LANGUAGE_CODES } from './src/i18n/languages';

function setApiUrl(apiUrl) {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: apiUrl });
}

test.each(['', 'http://api.example.com', 'api.example.com'])(
  'the API address "%s" is refused',
  (apiUrl) => {
    setApiUrl(apiUrl);

    expect(createConfig).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('the system permission texts exist in every interface language', () => {
  setApiUrl('https://api.example.com');

  expect(Object.keys(createConfig().locales)).toEqual(LANGUAGE_CODES);
});
