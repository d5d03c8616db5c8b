import type {ReactNode} from 'react';

type Props = {title: string; isOpen?: boolean; children: ReactNode};

const Group = ({title, isOpen, children}: Props) => (
  <details open={isOpen}>
    <summary>{title}</summary>
    <div className="group">{children}</div>
  </details>
);

export default Group;
