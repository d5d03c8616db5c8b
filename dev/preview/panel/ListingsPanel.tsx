const ListingsPanel = () => null;

export default ListingsPanel;
