const SearchPanel = () => null;

export default SearchPanel;
