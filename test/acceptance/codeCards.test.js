import {screen} from '@testing-library/react-native';
import arrest from '../../json/codeCards/adultArrest.json' with {type: 'json'};
import {openApp, tap} from '../app.js';
import {createPhone} from '../phone.js';

test('acceptance 6: in airplane mode, all the steps of the ACLS card load', async () => {
  const phone = createPhone();
  phone.network.setConnection('offline');
  await openApp({phone, paid: false});

  await tap('Code Cards', 'Adult cardiac arrest', 'All steps');

  const shown = screen.getAllByRole('heading', {name: /^\d+\. /}).map((heading) => heading.props.children);
  expect(shown).toEqual(arrest.steps.map((step, index) => `${index + 1}. ${step.title}`));
});
