import ast
from collections import defaultdict
from graphlib import CycleError, TopologicalSorter
from pathlib import Path

import caposaldo

SOURCE_DIRECTORY = Path(caposaldo.__file__).parent


def list_imported_names(path):
    """Yield the dotted name of every import, those inside functions included. ruff forbids relative imports."""
    for node in ast.walk(ast.parse(path.read_bytes())):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            yield from (f"{node.module}.{alias.name}" for alias in node.names)


def find_package_cycle(source_directory):
    """Return a cycle among the packages and modules at the top of `source_directory`, or None."""
    dependencies = defaultdict(set)
    for path in source_directory.rglob("*.py"):
        package = path.relative_to(source_directory).parts[0].removesuffix(".py")
        imported = {name.split(".")[1] for name in list_imported_names(path) if name.startswith("caposaldo.")}
        dependencies[package] |= imported - {package}
    try:
        TopologicalSorter(dependencies).prepare()
    except CycleError as error:
        return error.args[1]
    return None


def test_packages_do_not_import_each_other_in_a_cycle():
    assert find_package_cycle(SOURCE_DIRECTORY) is None


def test_cycle_through_an_import_inside_a_function_is_found(tmp_path):
    (tmp_path / "first.py").write_text("from caposaldo import second")
    (tmp_path / "second").mkdir()
    (tmp_path / "second" / "service.py").write_text("def load_first():\n    import caposaldo.first")

    assert set(find_package_cycle(tmp_path)) == {"first", "second"}
