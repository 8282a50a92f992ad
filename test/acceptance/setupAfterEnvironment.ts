import { closeBrowser } from '../browser/chromium';

afterAll(closeBrowser);
