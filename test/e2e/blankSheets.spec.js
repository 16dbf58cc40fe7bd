import {expect, test} from '@playwright/test';
import {i18n} from '../../src/app/i18n.js';
import {blankPage} from '../../src/brainSheet/templates/blankPage.js';
import {BUILT_IN_TEMPLATES} from '../../src/brainSheet/templates/templates.js';

// US Letter is 720 by 960 inside its margins. The rest is slack for a phone's own fonts and print scale.
const PRINTABLE = {width: 675, height: 900};

for (const template of BUILT_IN_TEMPLATES) {
  test(`the blank ${template.name} sheet fits one page`, async ({browser}) => {
    const page = await browser.newPage({viewport: PRINTABLE, isMobile: false});
    await page.setContent(blankPage(template, i18n.t));
    const {height} = await page.locator('body').boundingBox();
    await page.close();
    expect(height).toBeLessThan(PRINTABLE.height);
  });
}
