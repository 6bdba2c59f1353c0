from studbook.sources.settings import SourceSettings


def clear_source_settings(monkeypatch):
    """Hide the developer's own settings, with which a test would call the live services."""
    monkeypatch.setitem(SourceSettings.model_config, "env_file", None)
    for field_name in SourceSettings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
