import pytest
import yaml

from app.guide.service import DEFAULT_GUIDE_FILE, load_guide


@pytest.fixture(scope="session")
def guide():
    return load_guide()


@pytest.fixture
def guide_document():
    """The default guide file's data, for a test to edit."""
    return yaml.load(DEFAULT_GUIDE_FILE.read_bytes(), yaml.CSafeLoader)


@pytest.fixture
def write_guide_file(tmp_path):
    def write_file(document):
        path = tmp_path / "guide.yaml"
        path.write_text(yaml.dump(document, Dumper=yaml.CSafeDumper))
        return path

    return write_file
