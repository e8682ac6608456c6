import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
import uuid
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('guide', '0001_initial'),
        ('photos', '0001_initial'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name='Identification',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('status', models.CharField(choices=[('pending', 'Pending'), ('done', 'Done'), ('failed', 'Failed')], default='pending')),
                ('tip', models.TextField(blank=True)),
                ('has_choice', models.BooleanField(default=False)),
                ('probabilities', models.JSONField(default=dict)),
                ('is_stone', models.BooleanField(default=False)),
                ('question_order', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(choices=[('transparency', 'Transparency'), ('lustre', 'Lustre'), ('heft', 'Heft'), ('magnet', 'Magnet'), ('scratch', 'Scratch'), ('streak', 'Streak')]), default=list, size=None)),
                ('answers', models.JSONField(default=list)),
                ('chosen_crystal', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='guide.crystal')),
                ('photo', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='%(class)ss', to='photos.photo')),
                ('user', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='identifications', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='Candidate',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('position', models.PositiveSmallIntegerField()),
                ('name', models.CharField(max_length=100)),
                ('confidence', models.FloatField()),
                ('crystal', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='guide.crystal')),
                ('identification', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='candidates', to='identification.identification')),
            ],
            options={
                'ordering': ['position'],
            },
        ),
        migrations.CreateModel(
            name='Angle',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('status', models.CharField(choices=[('pending', 'Pending'), ('done', 'Done'), ('failed', 'Failed')], default='pending')),
                ('photo', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='%(class)ss', to='photos.photo')),
                ('identification', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='angles', to='identification.identification')),
            ],
            options={
                'ordering': ['created_at'],
            },
        ),
        migrations.CreateModel(
            name='ReferencePhoto',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('embedding', models.BinaryField(default=b'')),
                ('model_version', models.CharField(blank=True, max_length=64)),
                ('crystal', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='reference_photos', to='guide.crystal')),
                ('photo', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='reference_photos', to='photos.photo')),
            ],
            options={
                'ordering': ['created_at'],
            },
        ),
        migrations.AddIndex(
            model_name='identification',
            index=models.Index(fields=['user', '-created_at', '-id'], name='identification_history_index'),
        ),
        migrations.AddIndex(
            model_name='identification',
            index=models.Index(condition=models.Q(('status', 'pending')), fields=['user'], name='identification_pending_index'),
        ),
        migrations.AddConstraint(
            model_name='candidate',
            constraint=models.UniqueConstraint(fields=('identification', 'position'), name='candidate_position_is_unique'),
        ),
        migrations.AddIndex(
            model_name='angle',
            index=models.Index(condition=models.Q(('status', 'pending')), fields=['identification'], name='angle_pending_index'),
        ),
        migrations.AddConstraint(
            model_name='referencephoto',
            constraint=models.UniqueConstraint(fields=('crystal', 'photo'), name='reference_photo_is_unique'),
        ),
    ]
