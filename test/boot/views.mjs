import { lenient } from './modules.mjs';

/** Stands in for Fabric: it keeps the tree of views that React commits, and sends events to them. */
export function createViews() {
  let roots = [];
  let dispatch;
  const clone = (node, children, props) =>
    lenient({ ...node, children: [...children], props: { ...node.props, ...props } });
  const manager = {
    createNode: (tag, name, _, props, handle) => lenient({ tag, name, props: props ?? {}, handle, children: [] }),
    cloneNodeWithNewProps: (node, props) => clone(node, node.children, props),
    cloneNodeWithNewChildren: (node, children = []) => clone(node, children),
    cloneNodeWithNewChildrenAndProps: (node, ...rest) => clone(node, rest.length > 1 ? rest[0] : [], rest.at(-1)),
    appendChild: (node, child) => node.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (_, set) => (roots = set),
    registerEventHandler: (handler) => (dispatch = handler),
    unstable_DiscreteEventPriority: 1,
  };

  /** The last view that passes a test, and then the views around it. */
  function pathTo(passes, nodes = roots) {
    for (const node of nodes.toReversed()) {
      const inner = pathTo(passes, node.children);
      if (inner || passes(node.props, node.name)) return [...(inner ?? []), node];
    }
  }

  return {
    manager: lenient(manager, () => () => undefined),
    pathTo,
    send: (node, event, payload) => dispatch(node.handle, event, { target: node.tag, ...payload }),
  };
}
