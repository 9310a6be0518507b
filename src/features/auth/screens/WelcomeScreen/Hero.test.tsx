import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from '../../../../../dev/testing/app/renderApp';

const TAGLINE = /^A quiet place/;

async function openOnSmallPhone(fontScale: number) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 568, scale: 2, fontScale });
  await renderApp({ signedInAs: null });
}

it('keeps its tagline on a small phone', async () => {
  await openOnSmallPhone(1);
  expect(screen.getByText(TAGLINE)).toBeVisible();
});

it('drops the tagline where large text would push the invite field out of sight', async () => {
  await openOnSmallPhone(2);
  expect(screen.getByLabelText('Invite link or code')).toBeVisible();
  expect(screen.queryByText(TAGLINE)).toBeNull();
});
