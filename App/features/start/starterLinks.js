/** Sites that read well as text. Start offers them until the user has a bookmark. */
export const STARTER_LINKS = [
  { title: 'Wikipedia', url: 'https://www.wikipedia.org/' },
  { title: 'NPR', url: 'https://text.npr.org/' },
  { title: 'Hacker News', url: 'https://news.ycombinator.com/' },
  { title: 'Project Gutenberg', url: 'https://www.gutenberg.org/' },
];
