:root {
  color-scheme: light dark;
  --ground: #f0f4f8;
  --card: #fff;
  --text: #2e4d7b;
  --link: #1864ab;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #121212;
    --card: #1c1c1e;
    --text: #e9ecef;
    --link: #74c0fc;
  }
}
body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.5 "Open Sans",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding: 14px 16px;
  background: #1864ab;
  color: #fff;
  font-size: 1.125rem;
  font-weight: 600;
}
main {
  max-width: 36rem;
  margin: 0 auto 24px;
  background: var(--card);
}
article {
  padding: 16px;
}
h1 {
  margin: 8px 0;
  font-size: 1.375rem;
  line-height: 1.3;
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 6px 16px;
}
dt {
  font-weight: 600;
  overflow-wrap: normal;
}
dd {
  margin: 0;
}
.photos {
  display: flex;
  gap: 4px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}
.photos img {
  flex: none;
  width: 90%;
  aspect-ratio: 4 / 3;
  object-fit: contain;
  background: #212529;
  scroll-snap-align: center;
}
.photos img:only-child {
  width: 100%;
}
.status {
  padding: 4px 12px;
  border-radius: 14px;
  background: #495057;
  color: #fff;
}
.lost,
.located {
  background: #c92a2a;
}
.located::before {
  content: "✓ ";
}
.found {
  background: #1971c2;
}
.available {
  background: #237032;
}
.description {
  white-space: pre-line;
}
.invitation {
  padding: 12px;
  border-radius: 8px;
  background: var(--ground);
  font-weight: 600;
}
.button {
  display: block;
  margin-top: 8px;
  padding: 12px;
  border: 1px solid;
  border-radius: 8px;
  color: var(--link);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button.main {
  border-color: #1864ab;
  background: #1864ab;
  color: #fff;
}
.button:active {
  opacity: 0.8;
}
/* Only a phone can have the app. */
@media (pointer: fine) {
  .on-phones {
    display: none;
  }
}
