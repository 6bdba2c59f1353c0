import importlib

from studbook.settings import EnvironmentSettings


def list_settings_classes(base_class=EnvironmentSettings):
    """Returns every group of settings. The `studbook` command imports them all."""
    importlib.import_module("studbook.cli")
    return [
        settings_class
        for subclass in base_class.__subclasses__()
        for settings_class in (subclass, *list_settings_classes(subclass))
    ]


def list_setting_variables():
    return {name.upper() for group in list_settings_classes() for name in group.model_fields}
