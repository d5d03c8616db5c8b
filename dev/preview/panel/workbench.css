.workbench {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #f5f4f2;
  color: #1b1a19;
  font:
    14px/1.45 Inter-Regular,
    sans-serif;

  iframe {
    flex: none;
    width: 390px;
    height: min(820px, 100vh - 52px);
    border: 10px solid #1b1a19;
    border-radius: 32px;
    background: #fff;
    box-shadow: 0 12px 40px #1b1a1933;
  }
  aside {
    width: 400px;
    height: min(840px, 100vh - 32px);
    overflow-y: auto;
  }
  h1 {
    margin: 0 0 8px;
    font: 22px Inter-Bold;
  }
  p,
  ul {
    margin: 0;
  }
  ul {
    display: grid;
    gap: 4px;
    padding-left: 18px;
  }
  code {
    padding: 1px 4px;
    border-radius: 4px;
    background: #f5f4f2;
    font: 13px Inter-Medium;
    user-select: all;
  }
  details {
    margin-top: 8px;
    border: 1px solid #e6e3e0;
    border-radius: 12px;
    background: #fff;
  }
  summary {
    padding: 10px 14px;
    font-family: Inter-SemiBold;
    cursor: pointer;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }
  button,
  select {
    padding: 5px 10px;
    border: 1px solid #cfcac5;
    border-radius: 8px;
    background: #fff;
    color: inherit;
    font: 13px Inter-Medium;
    cursor: pointer;
  }
  button:hover {
    border-color: #c8482b;
  }
  input {
    accent-color: #c8482b;
  }
  .notice {
    padding: 10px 14px;
    border-radius: 12px;
    background: #fff3d6;
    color: #7a4e00;
  }
  .group {
    display: grid;
    gap: 10px;
    padding: 0 14px 14px;
  }
  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  @media (width < 800px) {
    aside {
      display: none;
    }
    iframe {
      width: 100%;
      height: 100%;
      border: 0;
      border-radius: 0;
    }
  }
}
