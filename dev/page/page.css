body {
  margin: 0;
  font:
    14px/1.5 system-ui,
    sans-serif;
  background: light-dark(#f5f5f5, #121212);
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 0 20px;
  background: #1976d2;
}
header * {
  color: #fff;
}
h1 {
  font-size: 18px;
}
h2 {
  margin: 0;
  font-size: 16px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 480px), 1fr));
  gap: 12px;
  padding: 12px;
}
section {
  padding: 16px;
  border-radius: 10px;
  background: light-dark(#fff, #1e1e1e);
}
ul {
  max-height: 440px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
ul:empty::after {
  content: 'Nothing yet.';
}
li {
  padding: 8px 0;
  border-top: 1px solid light-dark(#e0e0e0, #383838);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
li a {
  display: block;
  font-weight: bold;
}
button,
input {
  min-height: 36px;
  font: inherit;
}
