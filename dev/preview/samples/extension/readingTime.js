/* eslint-env browser */
const WORDS_PER_MINUTE = 200;

const wordCount = document.body.innerText.split(/\s+/).length;
const badge = document.createElement('p');
badge.className = 'reading-time';
badge.textContent = `${Math.ceil(wordCount / WORDS_PER_MINUTE)} min read`;
document.querySelector('h1')?.after(badge);
