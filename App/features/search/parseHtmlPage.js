export { parsePage as parseHtmlPage } from '../../page/parsePage';
