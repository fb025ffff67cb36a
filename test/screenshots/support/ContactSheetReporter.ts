import path from 'node:path';
import { chromium } from '@playwright/test';
import type { Reporter, TestCase, TestResult } from '@playwright/test/reporter';
import { getLaunchOptions } from '../../../dev/chromium/launchOptions';
import { writeContactSheet } from './writeContactSheet';

const imageCountsPerSheet = { viewport: 10, full: 5 };

/** Collects the images of this run into contact sheets, one series per subject and variant. */
export default class ContactSheetReporter implements Reporter {
  private readonly sheets = new Map<string, string[][]>();

  onTestEnd(_test: TestCase, { annotations }: TestResult): void {
    for (const { type, description: imagePath } of annotations) {
      if (!imagePath || (type !== 'viewport' && type !== 'full')) continue;
      const sheetPrefix = `${path.dirname(imagePath)}-${type}`;
      const series = this.sheets.get(sheetPrefix) ?? [];
      const lastSheet = series.at(-1);
      if (lastSheet && lastSheet.length < imageCountsPerSheet[type]) lastSheet.push(imagePath);
      else series.push([imagePath]);
      this.sheets.set(sheetPrefix, series);
    }
  }

  async onEnd(): Promise<void> {
    if (this.sheets.size === 0) return;
    const browser = await chromium.launch(getLaunchOptions());
    const page = await browser.newPage({ viewport: { width: 100, height: 100 } });
    for (const [sheetPrefix, series] of this.sheets) {
      for (const [index, imagePaths] of series.entries()) {
        const sheetPath = `${sheetPrefix}-${index + 1}.png`;
        await writeContactSheet(page, imagePaths, sheetPath);
        console.log(path.relative(process.cwd(), sheetPath));
      }
    }
    await browser.close();
  }
}
